<resources>
    <string name="app_name">Paydial</string>
</resources>
