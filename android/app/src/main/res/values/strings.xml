<resources>
    <string name="app_name" translatable="false">Wardlark</string>
    <string name="channel_reminders">Dose and shift reminders</string>
    <string name="channel_messages">Messages</string>
    <string name="channel_urgent">Urgent messages</string>
</resources>
