import { readdirSync, readFileSync } from 'node:fs';

/** The most memory that a process has held at once. Linux only. */
export function peakMegabytes(pid) {
  const [, kilobytes] = /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'));
  return Number(kilobytes) / 1024;
}

export function openDescriptors(pid) {
  return readdirSync(`/proc/${pid}/fd`).length;
}
