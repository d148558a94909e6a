use std::ffi::{CStr, c_char, c_void};
use std::sync::mpsc::{self, Sender};

use lanterm_engine::lanterm_call;

unsafe extern "C" fn reply(context: *mut c_void, response: *const c_char) {
    let sender = unsafe { Box::from_raw(context.cast::<Sender<String>>()) };
    let response = unsafe { CStr::from_ptr(response) };
    sender.send(response.to_str().unwrap().to_owned()).unwrap();
}

fn call(request: &CStr) -> String {
    let (sender, responses) = mpsc::channel::<String>();
    let context = Box::into_raw(Box::new(sender));
    unsafe { lanterm_call(request.as_ptr(), reply, context.cast()) };
    responses.recv().unwrap()
}

#[test]
fn a_request_is_answered_through_its_context() {
    assert_eq!(call(cr#"{"op":"sshClose","id":1}"#), r#"{"ok":null}"#);
}

#[test]
fn an_emoji_and_a_zero_survive_both_ways() {
    let response = call(cr#"{"op":"icmpPing","ip":"🚀\u0000","timeoutMs":1}"#);

    assert!(response.contains(r"🚀\u0000 is not an IP address."));
}

#[test]
fn a_malformed_request_is_not_quoted() {
    let response = call(cr#"{"op":"sshClose","id":"hunter2"}"#);

    assert_eq!(
        response,
        r#"{"error":{"kind":"invalidRequest","message":"The request is malformed."}}"#
    );
}
