import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Field } from './Field';
import { IconButton } from './IconButton';

/** A field whose text is hidden until the user asks to see it. */
export function SecretField(props: ComponentProps<typeof Field>): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <Field
      secureTextEntry={!shown}
      trailing={
        <IconButton
          label={`${shown ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          icon={shown ? EyeOff : Eye}
          tone="muted"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
