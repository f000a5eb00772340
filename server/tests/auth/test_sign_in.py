import pytest
from sqlalchemy import update

from gatehouse.organizations.models import Member
from tests.support.factories import create_owner_client, generate_email, get_json


@pytest.fixture
async def email(server):
    email = generate_email()
    await create_owner_client(server, email)
    return email


@pytest.fixture
async def code(server, mailer, email):
    await server.create_client().post("/auth/code", json={"email": email})
    await server.run_due_jobs()
    return mailer.messages[-1]["Subject"][:6]


async def verify_code(server, email, code, **values):
    body = {"email": email, "code": code} | values
    return await server.create_client().post("/auth/verify", json=body)


def get_incorrect_code(code):
    return "000001" if code == "000000" else "000000"


async def test_mailed_code_gives_a_token(server, email, code):
    response = await verify_code(server, email, code)

    member = await get_json(server.create_client(response.json()["token"]), "/me")
    assert member["email"] == email


async def test_email_ignores_case_and_surrounding_spaces(server, email, code):
    response = await verify_code(server, f" {email.upper()} ", code)

    assert response.status_code == 200


async def test_unknown_address_gets_202_and_no_mail(server, mailer):
    response = await server.create_client().post("/auth/code", json={"email": generate_email()})
    await server.run_due_jobs()

    assert (response.status_code, mailer.messages) == (202, [])


async def test_code_is_single_use(server, email, code):
    await verify_code(server, email, code)

    response = await verify_code(server, email, code)

    assert response.json()["code"] == "sign_in_code_invalid"


async def test_code_expires_after_ten_minutes(server, clock, email, code):
    clock.advance_time(minutes=10)

    response = await verify_code(server, email, code)

    assert response.status_code == 401


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_allows_five_attempts(server, email, code, failure_count, expected_status):
    for _ in range(failure_count):
        await verify_code(server, email, get_incorrect_code(code))

    response = await verify_code(server, email, code)

    assert response.status_code == expected_status


async def test_sixth_code_request_for_an_address_is_rate_limited(server, email):
    client = server.create_client()

    responses = [await client.post("/auth/code", json={"email": email}) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


async def test_address_in_two_organizations_chooses_after_the_code(server, email, code):
    await create_owner_client(server, email, "Abbaye")
    [abbey, _] = (await verify_code(server, email, code)).json()["values"]["organizations"]

    response = await verify_code(server, email, code, organizationId=abbey["id"])

    member = await get_json(server.create_client(response.json()["token"]), "/me")
    assert member["organization"]["name"] == "Abbaye"


async def test_sign_out_revokes_the_token(venue):
    await venue.owner.post("/auth/sign-out")

    assert (await venue.owner.get("/me")).status_code == 401


async def test_token_expires_after_thirty_days(venue, clock):
    clock.advance_time(days=30)

    assert (await venue.owner.get("/me")).status_code == 401


async def test_deactivation_applies_to_the_next_request(venue, server):
    await server.execute_sql(
        update(Member).where(Member.email == venue.owner_email).values(active=False)
    )

    assert (await venue.owner.get("/me")).status_code == 401
