<resources>
  <color name="accent">#5EA6FF</color>
  <color name="page">#000000</color>
</resources>
