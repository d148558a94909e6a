use jni::errors::{Result, ThrowRuntimeExAndDefault};
use jni::objects::{JClass, JObject, JString};
use jni::{Env, EnvUnowned, JValue, jni_sig, jni_str};

/// `static native void call(String request, Consumer<String> reply)` of `app.lanterm.engine.Engine`.
#[unsafe(no_mangle)]
pub extern "system" fn Java_app_lanterm_engine_Engine_call<'caller>(
    mut env: EnvUnowned<'caller>,
    _class: JClass<'caller>,
    request: JString<'caller>,
    reply: JObject<'caller>,
) {
    env.with_env(|env| call(env, &request, &reply))
        .resolve::<ThrowRuntimeExAndDefault>();
}

fn call(env: &mut Env, request: &JString, reply: &JObject) -> Result<()> {
    let request = request.try_to_string(env)?;
    let reply = env.new_global_ref(reply)?;
    let vm = env.get_java_vm()?;
    super::call(&request, move |response| {
        // If the consumer itself throws, nobody is left to tell.
        vm.attach_current_thread(move |env| accept(env, &reply, &response))
            .ok();
    });
    Ok(())
}

fn accept(env: &mut Env, consumer: &JObject, response: &str) -> Result<()> {
    let response = env.new_string(response)?;
    env.call_method(
        consumer,
        jni_str!("accept"),
        jni_sig!("(Ljava/lang/Object;)V"),
        &[JValue::Object(&response)],
    )?;
    Ok(())
}
