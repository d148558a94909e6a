import type { ReactElement } from 'react';
import { serviceName } from '../../net/ports/serviceName';
import { PagedSection } from '../../ui/PagedSection';
import { Row } from '../../ui/Row';
import { useScreen } from '../../ui/ScreenContext';
import type { Device } from '../Device';

export function OpenPorts({ device }: { device: Device }): ReactElement {
  const { navigation } = useScreen();
  return (
    <PagedSection
      title="Open ports"
      items={device.ports}
      empty={<Row title="None found" detail="A port scan tries more of them." />}
      renderItem={({ port, banner }) => (
        <Row
          key={port}
          title={[port, serviceName(port)].filter(Boolean).join(' · ')}
          detail={banner}
          monoDetail
          accessibilityHint="Opens Banner Grab"
          onPress={() => navigation.open('BannerGrab', { host: device.ip, port })}
        />
      )}
    />
  );
}
