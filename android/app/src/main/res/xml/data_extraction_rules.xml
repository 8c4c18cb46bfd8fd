<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <!-- The journal is never uploaded to a cloud backup. -->
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="database" path="." />
        <exclude domain="file" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <!-- Keychain values cannot be decrypted on another device. -->
    <device-transfer>
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>
