import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { useScreen } from './ScreenContext';

interface Props {
  text: string;
  label?: string;
}

export function CopyButton({ text, label = 'Copy' }: Props): ReactElement {
  const { clipboard } = useScreen();
  const [copiedText, setCopiedText] = useState<string>();
  const copied = copiedText === text;

  function copy(): void {
    clipboard.write(text);
    setCopiedText(text);
  }

  return <Button label={copied ? 'Copied' : label} icon={copied ? Check : Copy} onPress={copy} />;
}
