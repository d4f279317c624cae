import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { Text, type Tone } from './text';
import { BOX, makeStyles, SPACE } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const TONES = { primary: 'paper', plain: 'ink', danger: 'danger' } satisfies Record<string, Tone>;

interface Props extends Omit<TouchableProps, 'children'> {
  title: string;
  kind?: keyof typeof TONES;
  /** Drawn before the title. */
  leading?: ReactNode;
}

export function Button({ title, kind = 'plain', leading, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const tone = rest.disabled ? 'muted' : TONES[kind];
  return (
    <Touchable
      aria-label={title}
      filled={kind === 'primary'}
      {...rest}
      style={[styles.button, styles[kind], rest.disabled && styles.disabled, style]}
    >
      {leading}
      <Text variant={kind === 'primary' ? 'figure' : 'strong'} tone={tone} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  boxed?: boolean;
  onPress(): void;
}

export function IconButton({ icon, label, boxed = false, onPress }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.icon, boxed && styles.boxed]}>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    ...BOX,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    backgroundColor: colors.paper,
  },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  plain: { borderColor: colors.border },
  danger: { borderColor: colors.danger },
  disabled: { backgroundColor: colors.ground, borderColor: colors.border, borderStyle: 'dashed' },
  title: { flexShrink: 1, textAlign: 'center' },
  icon: { alignItems: 'center' },
  boxed: { ...BOX, borderColor: colors.border, backgroundColor: colors.paper },
}));
