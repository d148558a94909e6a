import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { AppRegistry } from 'react-native';
import type { Navigator } from '../../../src/platform/Navigator';
import { TABS } from '../../../src/ui/bars';
import { Layout, type OpenScreen } from './Layout';
import { PreviewNavigation } from './PreviewNavigation';
import { TabBar } from './TabBar';
import { TopBar } from './TopBar';

/** Stands in for the phones' native tabs, stacks and bars. */
export function createPreviewNavigator(): Navigator {
  let layout: Layout;
  return {
    register(screens) {
      layout = new Layout(screens);
      AppRegistry.registerComponent('Lanterm', () => Screens);
      AppRegistry.runApplication('Lanterm', {
        rootTag: document.getElementById('root'),
        initialProps: { layout },
      });
    },
    onLaunch: listener => listener(),
    setRoot: root => layout.setRoot(root),
  };
}

const Screens = observer(function Screens({ layout }: { layout: Layout }) {
  return layout.screens.map(screen => <Layer key={screen.id} layout={layout} screen={screen} />);
});

/** As on a phone, a screen out of view stays mounted and keeps its size. */
const Layer = observer(function Layer({ layout, screen }: { layout: Layout; screen: OpenScreen }) {
  const [navigation] = useState(() => new PreviewNavigation(layout, screen));
  // A phone does not redraw a screen that comes into view, so a stale one must show here too.
  const content = useMemo(
    () => <screen.Component navigation={navigation} params={screen.params} />,
    [screen, navigation],
  );
  const hasTopBar = !navigation.fullScreen && screen.name !== 'Onboarding';
  const hasTabBar = !navigation.fullScreen && TABS.some(tab => tab.name === screen.stack);
  return (
    <div className="screen" style={{ visibility: layout.inView === screen ? 'visible' : 'hidden' }}>
      {hasTopBar && <TopBar screen={screen} navigation={navigation} />}
      {content}
      {hasTabBar && <TabBar layout={layout} />}
    </div>
  );
});
