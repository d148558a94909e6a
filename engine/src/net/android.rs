//! Wi-Fi without internet is not Android's default network, so unbound sockets would leave by
//! mobile data.

use std::io;

use socket2::Socket;

#[cfg(target_os = "android")]
pub fn bind_to_network(socket: &Socket, handle: &str) -> io::Result<()> {
    use std::ffi::c_int;
    use std::os::fd::AsRawFd;

    #[link(name = "android")]
    unsafe extern "C" {
        safe fn android_setsocknetwork(network: u64, descriptor: c_int) -> c_int;
    }

    // Java prints the handle as a signed number.
    let handle: i64 = handle.parse().map_err(io::Error::other)?;
    if android_setsocknetwork(handle.cast_unsigned(), socket.as_raw_fd()) == 0 {
        return Ok(());
    }
    let error = io::Error::last_os_error();
    match error.raw_os_error() {
        // A VPN forbids binding. Its own routes then decide whether the local network is reached.
        Some(libc::EPERM) => Ok(()),
        Some(libc::ENONET) => Err(io::Error::from_raw_os_error(libc::ENETDOWN)),
        _ => Err(error),
    }
}

#[cfg(not(target_os = "android"))]
pub fn bind_to_network(_: &Socket, _handle: &str) -> io::Result<()> {
    Ok(())
}
