<resources>
    <string name="app_name">Tideleaf</string>
</resources>
