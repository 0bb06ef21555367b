<!-- Android 9 to 11: the equivalent of data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="file" path="mmkv/primary" />
    <include domain="file" path="mmkv/primary.crc" />
    <include domain="file" path="attachments" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
