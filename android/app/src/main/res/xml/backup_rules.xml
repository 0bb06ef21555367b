<!-- Android 7 and 8, which cannot restrict a rule to device transfer. -->
<full-backup-content>
    <include domain="file" path="mmkv/primary" />
    <include domain="file" path="mmkv/primary.crc" />
</full-backup-content>
