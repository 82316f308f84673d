<resources>
    <string name="channel_reminders">Recordatorios de dosis y turnos</string>
    <string name="channel_messages">Mensajes</string>
    <string name="channel_urgent">Mensajes urgentes</string>
</resources>
