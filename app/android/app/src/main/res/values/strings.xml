<resources>
    <string name="app_name" translatable="false">Set Defteri</string>
    <string name="notification_channel">Advances, invitations and reports</string>
</resources>
