use russh::client::Msg;
use russh::{Channel, ChannelMsg, ChannelReadHalf, ChannelWriteHalf};
use tokio::time::{Instant, timeout_at};

use super::failure::{connection_lost, refused};
use crate::error::Result;
use crate::messages::{ExecRequest, ExecResult};

const MAX_OUTPUT_BYTES: usize = 64 * 1024;

pub async fn run(
    opening: impl Future<Output = Result<Channel<Msg>>>,
    request: ExecRequest,
) -> Result<ExecResult> {
    let deadline = Instant::now() + request.timeout_ms.into();
    let (output, input) = timeout_at(deadline, opening).await??.split();
    let result = tokio::select! {
        result = timeout_at(deadline, collect(output)) => result,
        Err(error) = send(&input, request) => return Err(error),
    };
    timeout_at(deadline, input.close()).await.ok();
    result?
}

async fn send(input: &ChannelWriteHalf<Msg>, request: ExecRequest) -> Result<()> {
    input.exec(true, request.command).await?;
    input.data_bytes(request.stdin.unwrap_or_default()).await?;
    Ok(input.eof().await?)
}

async fn collect(mut output: ChannelReadHalf) -> Result<ExecResult> {
    let (mut stdout, mut stderr, mut status) = (Vec::new(), Vec::new(), None);
    loop {
        match output.wait().await {
            Some(ChannelMsg::Data { data }) => append(&mut stdout, &data),
            Some(ChannelMsg::ExtendedData { data, .. }) => append(&mut stderr, &data),
            Some(ChannelMsg::ExitStatus { exit_status }) => status = Some(exit_status),
            Some(ChannelMsg::Failure) => return Err(refused("the command")),
            None if status.is_none() => return Err(connection_lost()),
            Some(ChannelMsg::Close) | None => break,
            Some(_) => {}
        }
    }
    Ok(ExecResult {
        exit_status: status,
        stdout: String::from_utf8_lossy(&stdout).into_owned(),
        stderr: String::from_utf8_lossy(&stderr).into_owned(),
    })
}

fn append(stream: &mut Vec<u8>, bytes: &[u8]) {
    stream.extend(bytes.iter().take(MAX_OUTPUT_BYTES - stream.len()));
}
