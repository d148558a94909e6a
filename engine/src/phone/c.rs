use std::ffi::{CStr, CString, c_char, c_void};

/// Starts a request from iOS. `reply` is called once, from any thread, perhaps before this returns.
/// Its `response` is valid only during that call.
///
/// # Safety
///
/// `request` must be a C string. `context` must stay valid, on any thread, until `reply` is called.
#[unsafe(no_mangle)]
pub unsafe extern "C" fn lanterm_call(
    request: *const c_char,
    reply: unsafe extern "C" fn(context: *mut c_void, response: *const c_char),
    context: *mut c_void,
) {
    // SAFETY: the caller passes a C string.
    let request = unsafe { CStr::from_ptr(request) }.to_string_lossy();
    let caller = Caller { reply, context };
    super::call(&request, move |response| caller.answer(response));
}

struct Caller {
    reply: unsafe extern "C" fn(*mut c_void, *const c_char),
    context: *mut c_void,
}

// SAFETY: the caller of `lanterm_call` allows its context on any thread.
unsafe impl Send for Caller {}

impl Caller {
    fn answer(self, response: String) {
        let response = CString::new(response).expect("JSON escapes the zero byte");
        // SAFETY: this is the one call that the context was kept valid for.
        unsafe { (self.reply)(self.context, response.as_ptr()) }
    }
}
