//! The engine as a child process, for development and tests.
//!
//! Each line of input is a tag, a space and a request. Its answer is a line of output with the same
//! tag. The process exits when its input closes.

use std::io::{self, BufWriter, Write};
use std::sync::mpsc::{self, Receiver};
use std::thread;

use lanterm_engine::Engine;

fn main() -> io::Result<()> {
    let engine = Engine::new()?;
    let (answers, unwritten) = mpsc::channel();
    thread::spawn(move || write_answers(&unwritten));

    for line in io::stdin().lines() {
        let line = line?;
        let (tag, request) = line.split_once(' ').unwrap_or_default();
        let (tag, answers) = (tag.to_owned(), answers.clone());
        engine.call(request, move |response| {
            answers.send((tag, response)).ok();
        });
    }
    // Returning would wait for the system's resolver, which cannot be interrupted.
    std::process::exit(0)
}

fn write_answers(answers: &Receiver<(String, String)>) -> io::Result<()> {
    let mut output = BufWriter::with_capacity(64 * 1024, io::stdout().lock());
    while let Ok(first) = answers.recv() {
        for (tag, response) in std::iter::once(first).chain(answers.try_iter()) {
            writeln!(output, "{tag} {response}")?;
        }
        output.flush()?;
    }
    Ok(())
}
