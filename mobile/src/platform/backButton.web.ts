/** A browser's Back belongs to its history. */
export const useBackButton: (onPress: () => void) => void = () => {};
