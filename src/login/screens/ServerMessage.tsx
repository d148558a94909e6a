import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { useScreen } from '../../ui/ScreenContext';
import { Text } from '../../ui/Text';
import { linksIn } from '../serverText';

/** The server's own words, with a button that spells out each link in them. */
export function ServerMessage({ text }: { text: string }): ReactElement | null {
  const { links } = useScreen();
  const [openingFailed, setOpeningFailed] = useState(false);
  if (text === '') return null;
  return (
    <Card>
      <Text variant="captionStrong" tone="muted">
        From the server
      </Text>
      <Text variant="monoSmall" selectable>
        {text}
      </Text>
      {linksIn(text).map(url => (
        <Button
          key={url}
          label={`Open ${url}`}
          icon={ExternalLink}
          onPress={() => links.open(url).catch(() => setOpeningFailed(true))}
        />
      ))}
      {openingFailed && <Notice kind="error" title="No app on this phone opens that link." />}
    </Card>
  );
}
