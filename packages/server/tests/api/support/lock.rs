use sqlx::PgPool;

pub async fn wait_until_statement_is_blocked(pool: &PgPool) {
    const IS_BLOCKED: &str = "SELECT EXISTS (SELECT FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock')";
    while !sqlx::query_scalar::<_, bool>(IS_BLOCKED)
        .fetch_one(pool)
        .await
        .unwrap()
    {
        tokio::time::sleep(std::time::Duration::from_millis(10)).await;
    }
}
