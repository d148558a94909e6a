use tokio::sync::Mutex;

use super::catalogue::Catalogue;
use super::link::Link;
use crate::error::Result;
use crate::messages::{BrowseRequest, MdnsService};
use crate::net::sockets::Sockets;
use crate::table::Table;

#[derive(Default)]
pub struct Browses(Table<Mutex<Browse>>);

impl Browses {
    pub async fn start(&self, sockets: &Sockets, request: BrowseRequest) -> Result<()> {
        let interface_name = sockets.local_network()?.interface_name.clone();
        let catalogue = Catalogue::new(&request.types, interface_name)?;
        let mut link = Link::open(sockets)?;
        link.ask(catalogue.open_questions()).await?;
        self.0
            .insert(request.id, Mutex::new(Browse { link, catalogue }));
        Ok(())
    }

    /// Waits for services that are new or have changed. Gives nothing once the browse has stopped.
    pub async fn next(&self, id: u32) -> Result<Option<Vec<MdnsService>>> {
        let next = self
            .0
            .with(id, |browse| async move { browse.lock().await.next().await });
        next.await.transpose()
    }

    pub fn stop(&self, id: u32) {
        self.0.remove(id);
    }
}

struct Browse {
    link: Link,
    catalogue: Catalogue,
}

impl Browse {
    async fn next(&mut self) -> Result<Vec<MdnsService>> {
        loop {
            let changed = self.catalogue.learn(self.link.hear().await?);
            // A question that cannot leave now is repeated, like one that is lost on the way.
            self.link.ask(self.catalogue.open_questions()).await.ok();
            if !changed.is_empty() {
                return Ok(changed);
            }
        }
    }
}
