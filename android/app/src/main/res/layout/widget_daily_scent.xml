<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_surface_background"
    android:baselineAligned="false"
    android:orientation="horizontal">

    <FrameLayout
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="35">

        <ImageView
            android:id="@+id/widget_hidden_artwork"
            style="@style/WidgetArtwork"
            android:background="@drawable/widget_hero_tile"
            android:src="@drawable/widget_bottle_silhouette" />

        <FrameLayout
            android:id="@+id/widget_revealed_artwork"
            android:layout_width="match_parent"
            android:layout_height="match_parent"
            android:visibility="gone">

            <ImageView
                android:id="@+id/widget_tile"
                style="@style/WidgetArtwork"
                android:padding="0dp"
                android:scaleType="fitXY"
                android:src="@drawable/widget_tinted_tile" />

            <ImageView
                android:id="@+id/widget_liquid"
                style="@style/WidgetArtwork"
                android:src="@drawable/widget_bottle_liquid" />

            <ImageView
                style="@style/WidgetArtwork"
                android:src="@drawable/widget_bottle_glass" />
        </FrameLayout>
    </FrameLayout>

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="65"
        android:gravity="center_vertical"
        android:orientation="vertical"
        android:paddingLeft="14dp"
        android:paddingRight="14dp">

        <TextView
            style="@style/WidgetText.Eyebrow"
            android:text="@string/widget_daily_scent_name" />

        <TextView
            android:id="@+id/widget_title"
            style="@style/WidgetText.Title"
            android:layout_marginTop="2dp"
            android:maxLines="2"
            android:text="@string/widget_reveal_prompt" />

        <TextView
            android:id="@+id/widget_house"
            style="@style/WidgetText"
            android:layout_marginTop="2dp"
            android:visibility="gone" />

        <LinearLayout
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:layout_marginTop="12dp"
            android:gravity="center_vertical"
            android:orientation="horizontal">

            <ImageView
                android:layout_width="16dp"
                android:layout_height="16dp"
                android:importantForAccessibility="no"
                android:src="@drawable/widget_flame" />

            <TextView
                android:id="@+id/widget_streak_count"
                style="@style/WidgetText"
                android:layout_marginLeft="4dp"
                android:layout_marginRight="12dp"
                android:textColor="@color/text"
                android:textStyle="bold" />

            <TextView
                android:id="@+id/widget_matches_left"
                style="@style/WidgetText" />
        </LinearLayout>
    </LinearLayout>
</LinearLayout>
