<?xml version="1.0" encoding="utf-8"?>
<!-- Also the widget picker’s preview, which shows the android:text values. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:baselineAligned="false"
    android:clipToPadding="false"
    android:gravity="center_vertical"
    android:orientation="horizontal">

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView
            android:id="@+id/label"
            style="@style/WidgetText.Label"
            android:layout_width="match_parent"
            android:layout_height="@dimen/widget_line_height"
            android:text="@string/widget_preview_label" />

        <TextView
            android:id="@+id/amount"
            style="@style/WidgetText.Figure"
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="5"
            android:text="@string/widget_preview_amount" />

        <TextView
            android:id="@+id/caption"
            style="@style/WidgetText"
            android:layout_width="match_parent"
            android:layout_height="@dimen/widget_line_height"
            android:text="@string/widget_preview_caption" />

        <FrameLayout
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="2" />

        <TextView
            android:id="@+id/next_shift"
            style="@style/WidgetText.Strong"
            android:layout_width="match_parent"
            android:layout_height="@dimen/widget_line_height"
            android:text="@string/widget_preview_next_shift" />
    </LinearLayout>

    <Button
        android:id="@+id/start_button"
        style="@style/HeroButton.Widget"
        android:layout_width="96dp"
        android:layout_height="96dp"
        android:layout_marginStart="12dp"
        android:background="@drawable/button_round"
        android:contentDescription="@string/start_shift"
        android:drawableTop="@drawable/ic_start"
        android:paddingVertical="22dp"
        android:text="@string/start"
        android:textColor="@color/hero_on_accent"
        android:textSize="17dp" />
</LinearLayout>
