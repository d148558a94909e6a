use std::fs::File;
use std::os::fd::AsRawFd;

/// Apple's systems refuse a higher limit.
const WANTED_LIMIT: u64 = 10_240;
const EXPECTED_IN_USE: u64 = 4096;

/// Prepares the process for a scan's thousands of sockets. Without it scans are only slower.
pub fn make_room() {
    if let Ok((soft, hard)) = rlimit::Resource::NOFILE.get() {
        let limit = WANTED_LIMIT.min(hard).max(soft);
        rlimit::Resource::NOFILE.set(limit, hard).ok();
        grow_table(EXPECTED_IN_USE.min(limit));
    }
}

/// Linux stalls a threaded process for many milliseconds each time that its table of descriptors
/// doubles. In a scan, that would be counted into round-trip times.
fn grow_table(size: u64) {
    let Ok(file) = File::open("/dev/null") else {
        return;
    };
    // SAFETY: the copy takes a free number, and nothing else knows of it before it is closed.
    unsafe {
        let copy = libc::fcntl(file.as_raw_fd(), libc::F_DUPFD_CLOEXEC, size as i32 - 1);
        if copy >= 0 {
            libc::close(copy);
        }
    }
}
