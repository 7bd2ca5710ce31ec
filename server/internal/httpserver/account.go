package httpserver

import (
	"context"

	"moyna/server/internal/api"
)

func (h handlers) CreateGuest(ctx context.Context, _ api.CreateGuestRequestObject) (api.CreateGuestResponseObject, error) {
	session, err := h.Accounts.CreateGuest(ctx)
	return api.CreateGuest200JSONResponse{SessionResultJSONResponse: api.SessionResultJSONResponse(session)}, err
}

func (h handlers) RequestCode(
	ctx context.Context, request api.RequestCodeRequestObject,
) (api.RequestCodeResponseObject, error) {
	return api.RequestCode204Response{}, h.Accounts.RequestCode(ctx, request.Body.Email)
}

func (h handlers) VerifyCode(
	ctx context.Context, request api.VerifyCodeRequestObject,
) (api.VerifyCodeResponseObject, error) {
	session, err := h.Accounts.SignIn(ctx, request.Body.Email, request.Body.Code, getCaller(ctx))
	return api.VerifyCode200JSONResponse{SessionResultJSONResponse: api.SessionResultJSONResponse(session)}, err
}

func (h handlers) RefreshSession(
	ctx context.Context, _ api.RefreshSessionRequestObject,
) (api.RefreshSessionResponseObject, error) {
	session, err := h.Accounts.RefreshSession(ctx, *getCaller(ctx))
	return api.RefreshSession200JSONResponse{SessionResultJSONResponse: api.SessionResultJSONResponse(session)}, err
}

func (h handlers) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Accounts.RevokeSession(ctx, getCaller(ctx).SessionID)
}

func (handlers) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	user := getCaller(ctx).User
	return api.GetAccount200JSONResponse{UserResultJSONResponse: api.UserResultJSONResponse(user.ConvertToAPI())}, nil
}

func (h handlers) UpdateAccount(
	ctx context.Context, request api.UpdateAccountRequestObject,
) (api.UpdateAccountResponseObject, error) {
	user, err := h.Accounts.SetDisplayName(ctx, getCaller(ctx).User, request.Body.DisplayName)
	return api.UpdateAccount200JSONResponse{UserResultJSONResponse: api.UserResultJSONResponse(user.ConvertToAPI())}, err
}

func (h handlers) DeleteAccount(
	ctx context.Context, _ api.DeleteAccountRequestObject,
) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Accounts.Delete(ctx, getCaller(ctx).User)
}
