<?xml version="1.0" encoding="utf-8"?>
<!-- The three-hour update is the fallback for a lost midnight alarm. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_daily_scent_description"
    android:initialLayout="@layout/widget_daily_scent"
    android:minWidth="250dp"
    android:minHeight="110dp"
    android:previewImage="@drawable/widget_daily_scent_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="4"
    android:targetCellHeight="2"
    android:updatePeriodMillis="10800000"
    android:widgetCategory="home_screen" />
