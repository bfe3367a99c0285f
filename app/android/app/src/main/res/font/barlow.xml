<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/barlow_400regular" app:fontStyle="normal" app:fontWeight="400" />
    <font app:font="@font/barlow_600semibold" app:fontStyle="normal" app:fontWeight="600" />
</font-family>
