export function loadIconFont(): void {
  const url: string = require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  document.fonts.add(
    new FontFace('MaterialDesignIcons', `url("${url}")`, { display: 'block' }),
  );
}
