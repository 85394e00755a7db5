export const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tabletUpright: { width: 820, height: 1180 },
  tablet: { width: 1180, height: 820 },
};
