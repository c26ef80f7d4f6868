<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners
        android:bottomLeftRadius="@dimen/widget_corner_radius"
        android:topLeftRadius="@dimen/widget_corner_radius" />
    <gradient
        android:angle="225"
        android:centerColor="@color/hero_center"
        android:endColor="@color/hero_end"
        android:startColor="@color/hero_start" />
</shape>
