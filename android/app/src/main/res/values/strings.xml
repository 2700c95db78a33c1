<resources>
    <string name="app_name">Keepsong</string>
</resources>
