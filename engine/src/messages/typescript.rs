use std::{env, fs};

use ts_rs::{Config, TS};

use super::*;
use crate::error::{Error, ErrorKind};

const PATH: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/client/generated/messages.ts");
const ADVICE: &str = "To update it, run `UPDATE_TYPES=1 npm run test:engine`.";

fn declare<T: TS>() -> String {
    let docs = T::docs().unwrap_or_default();
    format!("{docs}export {}\n", T::decl(&Config::default())).replace(" \n", "\n")
}

fn typescript() -> String {
    [
        format!("// Generated from engine/src/messages. {ADVICE}\n"),
        declare::<Request>(),
        declare::<Milliseconds>(),
        declare::<Error>(),
        declare::<ErrorKind>(),
        declare::<LocalNetwork>(),
        declare::<PortState>(),
        declare::<Probe>(),
        declare::<Echo>(),
        declare::<BannerRequest>(),
        declare::<Banner>(),
        declare::<Certificate>(),
        declare::<RecordType>(),
        declare::<DnsRequest>(),
        declare::<DnsRecord>(),
        declare::<BrowseRequest>(),
        declare::<MdnsService>(),
        declare::<HostKey>(),
        declare::<ConnectRequest>(),
        declare::<ConnectResult>(),
        declare::<SshAction>(),
        declare::<AuthStep>(),
        declare::<AuthMethod>(),
        declare::<AuthPrompt>(),
        declare::<AuthResult>(),
        declare::<ShellOptions>(),
        declare::<SshRead>(),
        declare::<ShellEnd>(),
        declare::<Exit>(),
        declare::<ExecRequest>(),
        declare::<ExecResult>(),
        declare::<KeyPair>(),
    ]
    .join("\n")
}

#[test]
fn the_generated_types_are_up_to_date() {
    if env::var_os("UPDATE_TYPES").is_some() {
        fs::write(PATH, typescript()).unwrap();
    }

    let committed = fs::read_to_string(PATH).unwrap();

    assert!(committed == typescript(), "{PATH} is stale. {ADVICE}");
}
