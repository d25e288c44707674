<?xml version="1.0" encoding="utf-8"?>
<resources>

    <!-- Feature names: "Hey Google, open <name> in Paydial". -->
    <string-array name="start_shift_names">
        <item>start shift</item>
        <item>start my shift</item>
        <item>clock in</item>
    </string-array>
    <string-array name="end_shift_names">
        <item>end shift</item>
        <item>end my shift</item>
        <item>clock out</item>
    </string-array>
    <string-array name="earnings_names">
        <item>my earnings</item>
        <item>earnings</item>
        <item>how much have I earned</item>
    </string-array>

    <!-- Query patterns, for en-US only: "Hey Google, open Paydial and <pattern>". -->
    <string-array name="start_shift_queries" translatable="false">
        <item>start (my)? shift</item>
        <item>start a shift</item>
        <item>start work</item>
        <item>clock (me)? in</item>
    </string-array>
    <string-array name="end_shift_queries" translatable="false">
        <item>end (my)? shift</item>
        <item>stop (my)? shift</item>
        <item>finish (my)? shift</item>
        <item>clock (me)? out</item>
    </string-array>
    <string-array name="earnings_queries" translatable="false">
        <item>how much have I earned</item>
        <item>how much have I made</item>
        <item>tell me how much I have earned</item>
        <item>check my earnings</item>
    </string-array>
</resources>
