<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Paydial</string>

    <!-- Commands -->
    <string name="start">Start</string>
    <string name="start_shift">Start shift</string>
    <string name="end">End</string>
    <string name="end_shift">End shift</string>
    <string name="earnings">Earnings</string>
    <string name="earnings_question">How much have I earned</string>

    <!-- Reply dialog -->
    <string name="reply_waiting">One moment…</string>
    <string name="reply_start_pending">Your request to start the shift is still pending. Open Paydial to check on it.</string>
    <string name="reply_end_pending">Your request to end the shift is still pending. Open Paydial to check on it.</string>
    <string name="reply_earnings_timeout">That’s taking too long. Open Paydial to see your earnings.</string>
    <string name="reply_discarded">That didn’t go through. Open Paydial and try again.</string>
    <string name="reply_open_app">Open Paydial</string>
    <string name="reply_done">Done</string>

    <!-- Widget and ongoing notification -->
    <string name="status_running">On the clock</string>
    <string name="status_on_break">On break</string>
    <string name="status_idle">Off the clock</string>
    <string name="status_paused">Earnings paused</string>
    <string name="status_with_detail">%1$s · %2$s</string>
    <string name="break_timer_format">Break %s</string>
    <string name="shift_started">Started %1$s</string>
    <string name="shift_planned">%1$s – %2$s</string>
    <string name="as_of">as of %1$s</string>
    <string name="before_break">before your break</string>
    <string name="mode_gross">gross</string>
    <string name="mode_net">take-home estimate</string>
    <string name="qualified_text">%1$s %2$s</string>
    <string name="hourly_rate">%1$s/h</string>
    <string name="segment_night">Night</string>
    <string name="segment_overtime">Overtime</string>
    <string name="segment_night_overtime">Night overtime</string>
    <string name="next_shift">Next: %1$s, %2$s</string>
    <string name="next_shift_due">Due at %1$s</string>
    <string name="next_shift_none">No shift scheduled</string>
    <string name="today">today</string>
    <string name="tomorrow">tomorrow</string>
    <string name="period_ended_label">New pay period</string>
    <string name="period_ended_hint">Open app for totals</string>
    <string name="setup_title">Open app to set up</string>
    <string name="overdue_title">Shift passed 24\u00A0hours</string>
    <string name="overdue_hint">Open app to set its end</string>
    <string name="notification_channel_name">Running shift</string>
    <string name="notification_channel_description">Shows your timer and earnings while you’re on the clock.</string>

    <!-- Widget picker -->
    <string name="widget_description">Start or end a shift and see what you’ve earned.</string>
    <string name="widget_preview_label">This pay period</string>
    <string name="widget_preview_amount">$1,280.00</string>
    <string name="widget_preview_caption">$1,043.14 take-home estimate</string>
    <string name="widget_preview_next_shift">Next: today, 6:00 PM</string>
</resources>
