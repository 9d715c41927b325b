use axum_test::WsMessage;
use hanewa_server::db::lock_session;
use hanewa_server::events::relay::relay_events;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, TestSession, TestSocket, TestUser, wait_until_statement_is_blocked};

async fn open_ready_socket(user: &TestUser, session: &TestSession) -> TestSocket {
    let mut socket = user.open_socket(session.id).await;
    assert_eq!(socket.receive_event().await, "ready");
    socket
}

async fn create_session(app: &TestApp) -> TestSession {
    app.create_club().await.create_session(json!({})).await
}

#[sqlx::test]
async fn reply_reaches_another_members_socket(pool: PgPool) {
    let session = create_session(&TestApp::new(pool)).await;
    let member = session.club.add_member("Kenta").await;
    let mut socket = open_ready_socket(&member, &session).await;

    session
        .set_reply(session.club.owner.membership_id, "attending")
        .await;

    assert_eq!(socket.receive_event().await, "replies");
}

#[sqlx::test]
async fn closes_the_socket_of_an_unknown_token(pool: PgPool) {
    let session = create_session(&TestApp::new(pool)).await;
    let outsider = TestUser {
        token: "unknown".to_owned(),
        ..session.club.owner.user.clone()
    };

    let mut socket = outsider.open_socket(session.id).await;

    assert_eq!(socket.receive_event().await, "closed 4401");
}

#[sqlx::test]
async fn closes_the_socket_of_a_user_from_another_club(pool: PgPool) {
    let app = TestApp::new(pool);
    let session = create_session(&app).await;

    let mut socket = app.create_club().await.owner.open_socket(session.id).await;

    assert_eq!(socket.receive_event().await, "closed 4403");
}

#[sqlx::test]
async fn sign_out_closes_the_socket(pool: PgPool) {
    let session = create_session(&TestApp::new(pool)).await;
    let mut socket = open_ready_socket(&session.club.owner, &session).await;

    session
        .club
        .owner
        .post("/auth/sign-out", json!({}))
        .await
        .assert_status_success();

    assert_eq!(socket.receive_event().await, "closed 4401");
}

#[sqlx::test]
async fn event_reaches_a_socket_on_another_instance(pool: PgPool) {
    let apps = [TestApp::new(pool.clone()), TestApp::new(pool)];
    let session = create_session(&apps[0]).await;
    let mut relays = tokio::task::JoinSet::new();
    let mut sockets = Vec::new();
    for app in apps {
        let user = TestUser {
            app: app.clone(),
            ..session.club.owner.user.clone()
        };
        let mut socket = open_ready_socket(&user, &session).await;
        relays.spawn(async move { relay_events(&app.state.events, &app.state.pool).await });
        // A relay asks for a resync once it is listening.
        assert_eq!(socket.receive_event().await, "resync");
        sockets.push(socket);
    }

    session
        .set_reply(session.club.owner.membership_id, "attending")
        .await;

    assert_eq!(sockets[1].receive_event().await, "replies");
    relays.shutdown().await;
}

#[sqlx::test]
async fn write_of_a_disconnected_client_still_sends_its_event(pool: PgPool) {
    let session = create_session(&TestApp::new(pool.clone())).await;
    let mut socket = open_ready_socket(&session.club.owner, &session).await;
    let mut lock_holder = pool.begin().await.unwrap();
    lock_session(&mut lock_holder, session.id).await.unwrap();

    tokio::select! {
        () = session.set_reply(session.club.owner.membership_id, "attending") => panic!("the reply ignored the lock"),
        () = wait_until_statement_is_blocked(&pool) => {}
    }
    lock_holder.rollback().await.unwrap();

    assert_eq!(socket.receive_event().await, "replies");
}

#[sqlx::test]
async fn accepts_a_token_that_follows_a_control_frame(pool: PgPool) {
    let app = TestApp::new(pool);
    let session = create_session(&app).await;
    let mut socket = app.connect_socket(session.id).await;

    socket
        .send_message(WsMessage::Pong(Default::default()))
        .await;
    socket.send_token(&session.club.owner.token).await;

    assert_eq!(socket.receive_event().await, "ready");
}

#[sqlx::test]
async fn closes_a_socket_without_a_token_as_disconnected(pool: PgPool) {
    let app = TestApp::new(pool);
    let session = create_session(&app).await;

    let mut socket = app.connect_socket(session.id).await;

    assert_eq!(socket.receive_event().await, "closed 1001");
}

#[sqlx::test]
async fn closes_the_socket_after_a_message_over_4_kib(pool: PgPool) {
    let session = create_session(&TestApp::new(pool)).await;
    let mut socket = open_ready_socket(&session.club.owner, &session).await;

    socket
        .send_message(WsMessage::text("a".repeat(4 * 1024 + 1)))
        .await;

    assert_eq!(socket.receive_event().await, "closed 1001");
}
