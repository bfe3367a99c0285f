<resources>
    <string name="notification_channel">Avanslar, davetler ve raporlar</string>
</resources>
