export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 8, control: 14, card: 16, sheet: 24, round: 999 } as const;

export const ICON_SIZE = { sm: 14, md: 20, lg: 24, xl: 32, xxl: 48 } as const;

export const MIN_TARGET_SIZE = 48;
export const CHIP_HEIGHT = 52;
export const BUTTON_HEIGHT = 56;
export const BORDER_WIDTH = 1;
