export class FakeClipboard {
  text = '';
  read = async () => this.text;
  write = text => void (this.text = text);
}

export class FakeDialogs {
  asked = [];
  userAgrees = true;
  confirm = async confirmation => {
    this.asked.push(confirmation);
    return this.userAgrees;
  };
}

export class FakeLinks {
  opened = [];
  settingsOpened = false;
  open = async url => void this.opened.push(url);
  openSettings = async () => void (this.settingsOpened = true);
}

export class FakeSharing {
  files = [];
  shareFile = async file => void this.files.push(file);
  removeSharedFiles = async () => void (this.files = []);
}
