<!-- Android 12 and later. Whatever is not included is excluded, the API keys among it. -->
<data-extraction-rules>
    <!-- Records only: above the 25 MB quota, nothing at all is uploaded. -->
    <cloud-backup>
        <include domain="file" path="mmkv/primary" />
        <include domain="file" path="mmkv/primary.crc" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="mmkv/primary" />
        <include domain="file" path="mmkv/primary.crc" />
        <include domain="file" path="attachments" />
    </device-transfer>
</data-extraction-rules>
