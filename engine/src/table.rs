use std::collections::HashMap;
use std::sync::Arc;

use parking_lot::Mutex;
use tokio_util::sync::{CancellationToken, DropGuard};

/// Things that stay open between requests, by id.
pub struct Table<T>(Mutex<HashMap<u32, (Arc<T>, DropGuard)>>);

impl<T> Default for Table<T> {
    fn default() -> Self {
        Self(Mutex::default())
    }
}

impl<T> Table<T> {
    pub fn insert(&self, id: u32, value: T) {
        let removed = CancellationToken::new().drop_guard();
        self.0.lock().insert(id, (Arc::new(value), removed));
    }

    /// Also ends all work on the entry.
    pub fn remove(&self, id: u32) -> Option<Arc<T>> {
        self.0.lock().remove(&id).map(|(value, _)| value)
    }

    /// Gives nothing if the entry is gone, or goes before the work is done.
    pub async fn with<F: Future>(
        &self,
        id: u32,
        work: impl FnOnce(Arc<T>) -> F,
    ) -> Option<F::Output> {
        let (value, removed) = {
            let entries = self.0.lock();
            let (value, removed) = entries.get(&id)?;
            (value.clone(), removed.token().clone())
        };
        // Work may fail because of the removal, before it has seen the removal itself.
        let outcome = removed.run_until_cancelled(work(value)).await;
        outcome.filter(|_| !removed.is_cancelled())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn work_that_ends_after_its_entry_was_removed_gives_nothing() {
        let table = Table::default();
        table.insert(1, "connection");

        let outcome = table.with(1, |_| async { table.remove(1) }).await;

        assert_eq!(outcome, None);
    }
}
