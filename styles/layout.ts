export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, screenEdge: 16 } as const;

export const radii = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  /** The team buttons and the clock adjustment buttons. */
  largeTouchTarget: 48,
  button: 56,
  /** The width of a stepper, to which the other controls of a setting row align. */
  rowControlWidth: 164,
  maxContentWidth: 600,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.38 } as const;

export const shadows = { floating: '0 8px 24px rgba(0, 0, 0, 0.55)' } as const;
