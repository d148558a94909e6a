use hickory_proto::op::{Header, Message, MessageType, Query};
use hickory_proto::rr::{Name, Record, RecordType};
use hickory_proto::serialize::binary::{BinDecodable, BinDecoder, DecodeError};

use crate::error::Error;

/// Small devices read no more than this of a packet.
const MAX_QUERY_LENGTH: usize = 512;
const HEADER_LENGTH: usize = 12;

pub type Question = (Name, RecordType);

/// mDNS names are plain UTF-8, with none of the escapes or Punycode of other DNS names.
pub fn parse_name(text: &str) -> Result<Name, Error> {
    let labels = text.trim_end_matches('.').split('.').map(str::as_bytes);
    Name::from_labels(labels).map_err(|_| Error::invalid(format!("{text} is not an mDNS name.")))
}

pub fn name_text(name: &Name) -> String {
    let labels: Vec<_> = name.iter().map(String::from_utf8_lossy).collect();
    labels.join(".")
}

/// Packs the questions into as few queries as hold them.
pub fn queries(questions: Vec<Question>) -> Vec<Message> {
    let mut messages: Vec<Message> = Vec::new();
    let mut room = 0;
    for (name, record_type) in questions {
        // The name's end, the type and the class take five bytes.
        let length = name.len() + 5;
        if length > room {
            messages.push(Message::query());
            room = MAX_QUERY_LENGTH - HEADER_LENGTH;
        }
        room -= length;
        if let Some(message) = messages.last_mut() {
            message.add_query(Query::query(name, record_type));
        }
    }
    messages
}

/// Reads records one by one, so that a device's one malformed record does not hide the others.
pub fn answers(packet: &[u8]) -> Result<Vec<Record>, DecodeError> {
    let mut decoder = BinDecoder::new(packet);
    let Header { metadata, counts } = Header::read(&mut decoder)?;
    // The records in another device's question come from that device's cache.
    if metadata.message_type != MessageType::Response {
        return Ok(Vec::new());
    }
    for _ in 0..counts.queries {
        Query::read(&mut decoder)?;
    }
    let mut records = Vec::new();
    loop {
        let mut at_record = decoder.clone(decoder.index() as u16);
        if skip_record(&mut decoder).is_err() {
            return Ok(records);
        }
        // A record with no time to live is a goodbye.
        records.extend(
            Record::read(&mut at_record)
                .ok()
                .filter(|record| record.ttl > 0),
        );
    }
}

fn skip_record(decoder: &mut BinDecoder) -> Result<(), DecodeError> {
    const TYPE_CLASS_AND_TTL: usize = 8;
    Name::read(decoder)?;
    decoder.read_slice(TYPE_CLASS_AND_TTL)?;
    let length = decoder.read_u16()?.unverified();
    decoder.read_slice(length.into())?;
    Ok(())
}

#[cfg(test)]
mod tests {
    use hickory_proto::rr::RData;
    use hickory_proto::rr::rdata::{A, NULL};

    use super::*;

    fn record(ttl: u32, data: RData) -> Record {
        Record::from_rdata(parse_name("pi.local").unwrap(), ttl, data)
    }

    fn address(ttl: u32) -> Record {
        record(ttl, RData::A(A::new(192, 168, 1, 20)))
    }

    fn read_back(mut message: Message, records: Vec<Record>) -> Vec<Record> {
        answers(&message.add_answers(records).to_vec().unwrap()).unwrap()
    }

    fn response() -> Message {
        Message::query().into_response()
    }

    #[test]
    fn a_malformed_record_does_not_hide_the_next() {
        let rdata = NULL::with(vec![1]);
        let malformed = record(
            120,
            RData::Unknown {
                code: RecordType::SRV,
                rdata,
            },
        );

        assert_eq!(
            read_back(response(), vec![malformed, address(120)]),
            [address(120)]
        );
    }

    #[test]
    fn a_goodbye_is_not_an_answer() {
        assert_eq!(read_back(response(), vec![address(0)]), []);
    }

    #[test]
    fn what_another_asker_already_knows_is_not_an_answer() {
        assert_eq!(read_back(Message::query(), vec![address(120)]), []);
    }

    #[test]
    fn many_questions_are_spread_over_small_packets() {
        let question = |n| {
            (
                parse_name(&format!("_type{n}._tcp.local")).unwrap(),
                RecordType::PTR,
            )
        };

        let messages = queries((0..100).map(question).collect());

        assert_eq!(
            messages.iter().flat_map(|message| &message.queries).count(),
            100
        );
        assert!(
            messages
                .iter()
                .all(|message| message.to_vec().unwrap().len() <= MAX_QUERY_LENGTH)
        );
    }
}
