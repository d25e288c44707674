<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:orientation="vertical">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="@dimen/widget_line_height"
        android:baselineAligned="false"
        android:orientation="horizontal">

        <TextView
            android:id="@+id/label"
            style="@style/WidgetText.Label"
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_weight="2" />

        <TextView
            android:id="@+id/rate"
            style="@style/WidgetText.Strong"
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_weight="3"
            android:gravity="end|center_vertical"
            android:textStyle="bold" />
    </LinearLayout>

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:baselineAligned="false"
        android:orientation="horizontal">

        <TextView
            android:id="@+id/amount"
            style="@style/WidgetText.Figure"
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_weight="5" />

        <Chronometer
            android:id="@+id/timer"
            style="@style/WidgetText.Figure"
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_marginStart="12dp"
            android:layout_weight="3"
            android:autoSizeMaxTextSize="22sp"
            android:gravity="end|bottom"
            android:paddingBottom="3dp" />
    </LinearLayout>

    <TextView
        android:id="@+id/caption"
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="@dimen/widget_line_height" />

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="44dp"
        android:layout_marginTop="@dimen/widget_gap"
        android:baselineAligned="false"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1"
            android:orientation="vertical">

            <ProgressBar
                android:id="@+id/progress"
                style="@android:style/Widget.ProgressBar.Horizontal"
                android:layout_width="match_parent"
                android:layout_height="8dp"
                android:importantForAccessibility="no"
                android:progressDrawable="@drawable/widget_progress" />

            <TextView
                android:id="@+id/shift_times"
                style="@style/WidgetText"
                android:layout_width="match_parent"
                android:layout_height="@dimen/widget_line_height"
                android:layout_marginTop="4dp" />
        </LinearLayout>

        <Button
            android:id="@+id/end_button"
            style="@style/HeroButton.Widget"
            android:layout_width="wrap_content"
            android:layout_height="match_parent"
            android:layout_marginStart="12dp"
            android:contentDescription="@string/end_shift"
            android:drawablePadding="6dp"
            android:drawableStart="@drawable/ic_end"
            android:paddingHorizontal="18dp"
            android:text="@string/end" />
    </LinearLayout>
</LinearLayout>
