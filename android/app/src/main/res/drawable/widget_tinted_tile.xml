<?xml version="1.0" encoding="utf-8"?>
<!-- An alpha mask: a color filter fills it with the fragrance's color. -->
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners
        android:bottomLeftRadius="@dimen/widget_corner_radius"
        android:topLeftRadius="@dimen/widget_corner_radius" />
    <gradient
        android:angle="270"
        android:endColor="#3DFFFFFF"
        android:startColor="#14FFFFFF" />
</shape>
