import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

const NO_PAGE = { load() {}, post() {}, focus() {} };

/** Stands in for the WebView. It shows nothing, unless a test gives it a `ChromiumPage`. */
export class FakeTerminalView {
  page = NO_PAGE;
  mounts = 0;

  Component = props => <View fake={this} {...props} />;
}

function View({ fake, ref, ...props }) {
  useImperativeHandle(ref, () => fake.page, [fake]);
  const load = useEffectEvent(() => fake.page.load(props));
  useEffect(() => {
    fake.mounts++;
    load();
  }, [fake]);
  return null;
}
