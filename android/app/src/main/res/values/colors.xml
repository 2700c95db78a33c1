<resources>
    <color name="background">#000000</color>
    <color name="accent">#FC6C14</color>
</resources>
