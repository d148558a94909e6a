import { quote } from 'shell-quote';
import { publicKeyLine, type SshKey } from '../hosts/SshKey';

/** A POSIX shell script that adds the key to the account's authorised keys, unless it is there. */
export function installScript(key: SshKey): string {
  return `
set -e
umask 077
folder="$HOME/.ssh"
# OpenWrt looks for root's keys in a place of its own.
if [ -f /etc/openwrt_release ] && [ "$(id -u)" = 0 ]; then folder=/etc/dropbear; fi
file="$folder/authorized_keys"

mkdir -p "$folder"
chmod 700 "$folder"
touch "$file"
chmod 600 "$file"
if ! grep -v '^[[:space:]]*#' "$file" | grep -qF ${quote([key.publicKey])}; then
  # The last line may lack its line end.
  if [ -n "$(tail -c 1 "$file")" ]; then echo >>"$file"; fi
  echo ${quote([publicKeyLine(key)])} >>"$file"
fi
# Under SELinux, sshd reads only files with the right label.
restorecon -F "$folder" "$file" 2>/dev/null || true
`;
}
