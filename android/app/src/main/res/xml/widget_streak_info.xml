<?xml version="1.0" encoding="utf-8"?>
<!-- The three-hour update is the fallback for a lost midnight alarm. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_streak_description"
    android:initialLayout="@layout/widget_streak"
    android:minWidth="110dp"
    android:minHeight="40dp"
    android:previewImage="@drawable/widget_streak_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="1"
    android:updatePeriodMillis="10800000"
    android:widgetCategory="home_screen|keyguard" />
