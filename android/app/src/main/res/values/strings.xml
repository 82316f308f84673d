<resources>
    <string name="app_name">Wardlark</string>
</resources>
