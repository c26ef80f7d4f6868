<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_hero_background"
    android:gravity="center"
    android:orientation="vertical">

    <TextView
        android:id="@+id/widget_streak_count"
        style="@style/WidgetText.Title"
        android:drawableLeft="@drawable/widget_flame"
        android:drawablePadding="4dp"
        android:gravity="center_vertical"
        android:textColor="@color/hero_text"
        android:textSize="26sp" />

    <TextView
        style="@style/WidgetText.Eyebrow"
        android:importantForAccessibility="no"
        android:text="@string/widget_streak_caption"
        android:textColor="@color/hero_highlight" />
</LinearLayout>
