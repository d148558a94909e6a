import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { FakePage } from './FakePage';

/** Stands in for the WebView. To run the real page, a test sets `page` to a `ChromiumPage`. */
export class FakeTerminalView {
  page = new FakePage();

  Component = props => <PageHolder page={this.page} {...props} />;
}

function PageHolder({ page, ref, ...props }) {
  useImperativeHandle(ref, () => page, [page]);
  const load = useEffectEvent(() => void page.load(props));
  useEffect(() => load(), []);
  return null;
}
