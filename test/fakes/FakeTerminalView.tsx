export class FakeTerminalView {
  Component = () => null;
}
