import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FieldLabel } from './FieldLabel';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACE, TYPE, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Props extends Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  label: string;
  /** Stands in for the visible label, as in a search field. */
  icon?: LucideIcon;
  hint?: string;
  error?: string;
  mono?: boolean;
  trailing?: ReactNode;
  /** Makes the return key Next, which moves on without closing the keyboard. */
  onNext?(): void;
  ref?: Ref<TextInput>;
}

/** A labelled text field. It takes what is typed literally: nothing is corrected or capitalised. */
export function Field(props: Props): ReactElement {
  const { label, icon, hint, error, mono, trailing, onNext, style, ...input } = props;
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  const { fontFamily, fontSize } = mono ? TYPE.mono : TYPE.body;
  return (
    <View style={styles.field}>
      {!icon && <FieldLabel>{label}</FieldLabel>}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: colors.outline },
          focused && { borderColor: colors.accent },
          error !== undefined && { borderColor: colors.danger },
        ]}
      >
        {icon && <Icon icon={icon} tone="muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          smartInsertDelete={false}
          spellCheck={false}
          // The one keyboard on which iOS leaves quotes and dashes as they are typed.
          keyboardType="ascii-capable"
          returnKeyType={onNext ? 'next' : 'done'}
          submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={onNext}
          // On its side, Android would cover the form and its errors with an editor of its own.
          disableFullscreenUI
          placeholderTextColor={colors.muted}
          selectionColor={colors.flame}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, { color: colors.text, fontFamily, fontSize }, style]}
          {...input}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <Text
          variant="captionStrong"
          tone="danger"
          role="alert"
          aria-live="polite"
          style={styles.note}
        >
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="muted" style={styles.note}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  note: { paddingHorizontal: SPACE.xs },
  box: {
    alignItems: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACE.s,
    paddingLeft: SPACE.m,
  },
  input: {
    flex: 1,
    minHeight: 46,
    minWidth: 0,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingLeft: 0,
    paddingRight: SPACE.m,
    paddingVertical: SPACE.m,
  },
});
