import { createThemedStyles } from '../../styles/ThemeContext';
import { CONTROL_HEIGHT, fontFamilies, radius, spacing } from '../../styles/tokens';

export const useInputStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    lineHeight: 24,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { textAlignVertical: 'top' },
  large: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 40 },
  beforeButton: { paddingRight: 0 },
  counter: { flexGrow: 1 },
  unit: { flexShrink: 0, paddingRight: spacing.md },
}));
