<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:orientation="vertical">

    <Chronometer
        android:id="@+id/timer"
        style="@style/WidgetText.Strong"
        android:layout_width="match_parent"
        android:layout_height="@dimen/widget_line_height"
        android:textStyle="bold" />

    <TextView
        android:id="@+id/amount"
        style="@style/WidgetText.Figure"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1" />

    <TextView
        android:id="@+id/mode"
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="@dimen/widget_line_height"
        android:text="@string/mode_net" />

    <TextView
        android:id="@+id/caption"
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="@dimen/widget_line_height" />

    <Button
        android:id="@+id/end_button"
        style="@style/HeroButton.Widget"
        android:layout_width="match_parent"
        android:layout_height="44dp"
        android:layout_marginTop="@dimen/widget_gap"
        android:text="@string/end_shift" />
</LinearLayout>
