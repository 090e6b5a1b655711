export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

// `pill` is fully round on one line of text and, unlike `full`, still encloses several.
export const radius = { iconSquare: 10, input: 14, card: 20, sheet: 28, pill: 28, full: 999 };

export const sizes = { touchTarget: 44, input: 50, button: 52, addButton: 56 };

export const durations = { short: 160, medium: 240, long: 450 };
