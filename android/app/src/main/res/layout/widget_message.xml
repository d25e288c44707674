<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:gravity="center"
    android:orientation="vertical">

    <ImageView
        android:layout_width="40dp"
        android:layout_height="40dp"
        android:importantForAccessibility="no"
        android:src="@drawable/ic_dial" />

    <TextView
        android:id="@+id/title"
        style="@style/WidgetText.Strong"
        android:layout_width="match_parent"
        android:layout_height="40dp"
        android:layout_marginTop="@dimen/widget_gap"
        android:autoSizeMaxTextSize="15sp"
        android:gravity="center"
        android:maxLines="2"
        android:text="@string/setup_title" />

    <TextView
        android:id="@+id/caption"
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="@dimen/widget_line_height"
        android:gravity="center"
        android:visibility="gone" />
</LinearLayout>
